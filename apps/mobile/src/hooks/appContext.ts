import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { PlatformAdapters } from '../platform/adapters';
import type { DatePickerComponent } from '../platform/datePicker';
import type { LinkState } from '../store/linkStore';
import type { SessionState } from '../store/sessionState';
import { useRequiredContext } from './useRequiredContext';

interface AppDependencies {
  adapters: PlatformAdapters;
  DatePicker: DatePickerComponent;
  sessionStore: StoreApi<SessionState>;
  linkStore: StoreApi<LinkState>;
}

export const AppContext = createContext<AppDependencies | null>(null);

export function useAppDependencies(): AppDependencies {
  // eslint-disable-next-line tallywalk/no-literal-text -- A component's name, for an error.
  return useRequiredContext(AppContext, 'App');
}

export function useAdapters(): PlatformAdapters {
  return useAppDependencies().adapters;
}

export function useSession<Selection>(selector: (state: SessionState) => Selection): Selection {
  return useStore(useAppDependencies().sessionStore, selector);
}

export function useLinks(): LinkState {
  return useStore(useAppDependencies().linkStore);
}
