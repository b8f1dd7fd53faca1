.phone-frame {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 56px;
  color-scheme: light dark;
  background: light-dark(#e3eef9, #0a0f15);
  color: light-dark(#1b2733, #e8eef4);
  font:
    15px/1.45 system-ui,
    sans-serif;
}

.phone-frame iframe {
  width: 390px;
  height: min(844px, calc(100vh - 56px));
  border: 12px solid #1b2733;
  border-radius: 32px;
  background: Canvas;
  box-shadow: 0 16px 48px rgb(0 0 0 / 25%);
}

.phone-frame iframe[inert] {
  filter: brightness(35%);
}

.phone-frame section {
  width: 300px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}

.phone-frame h1 {
  margin: 0;
  font-size: 22px;
}

.phone-frame label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  margin-top: 8px;
  padding: 8px 16px;
  border-radius: 12px;
  background: light-dark(#ffffff, #18222d);
  cursor: pointer;
}

.phone-frame small {
  display: block;
  color: light-dark(#5a6673, #a7b4c2);
}

.phone-frame label input {
  flex: none;
  width: 44px;
  height: 26px;
  margin: 0;
  border-radius: 13px;
  appearance: none;
  background: radial-gradient(circle, #ffffff 10px, transparent 10.5px) left / 26px no-repeat
    #7c8a99;
  transition: background 120ms;
  cursor: inherit;
}

.phone-frame label input:checked {
  background-color: #115ba1;
  background-position: right;
}

.phone-frame h2 {
  margin: 16px 0 0;
  font-size: 17px;
}

.phone-frame form {
  display: flex;
  gap: 8px;
  margin-top: 16px;
}

.phone-frame form > * {
  min-height: 36px;
  font: inherit;
}

.phone-frame form :is(input, select) {
  flex: 1;
  min-width: 0;
}

.phone-frame .notification {
  display: grid;
  width: 100%;
  margin-top: 8px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#ffffff, #18222d);
  color: inherit;
  font: inherit;
  text-align: start;
  overflow-wrap: anywhere;
  cursor: pointer;
}
