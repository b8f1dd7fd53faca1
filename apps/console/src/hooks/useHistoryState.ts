import { useLocation, useNavigate } from 'react-router';

/** State kept in the history entry: Back and reload restore it, and a change of filter resets it. */
export function useHistoryState<Value>(key: string, initialValue: Value) {
  const location = useLocation();
  const navigate = useNavigate();
  const state = location.state as Record<string, Value> | null;

  function setValue(value: Value) {
    void navigate(
      { search: location.search },
      { state: { ...state, [key]: value }, replace: true, preventScrollReset: true },
    );
  }

  return [state?.[key] ?? initialValue, setValue] as const;
}
