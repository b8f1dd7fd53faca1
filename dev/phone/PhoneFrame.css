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

.phone-frame section {
  width: 300px;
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
  padding: 12px 16px;
  border-radius: 12px;
  background: light-dark(#ffffff, #18222d);
  cursor: pointer;
}

.phone-frame small {
  display: block;
  color: light-dark(#5a6673, #a7b4c2);
}

.phone-frame input {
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

.phone-frame input:checked {
  background-color: #115ba1;
  background-position: right;
}
