import { createContext, use, useEffect, type ReactNode } from 'react';
import { useLocation } from 'react-router';
import { create } from 'zustand';

const useOpenDialogs = create<{ id: number; dialog: ReactNode }[]>(() => []);
const CloseContext = createContext<() => void>(() => undefined);
let lastId = 0;

/** A dialog lives outside the page, so what is typed in it outlasts a list that refreshes. */
export const openDialog = (dialog: ReactNode) =>
  useOpenDialogs.setState((open) => [...open, { id: ++lastId, dialog }], true);

export const useCloseDialog = () => use(CloseContext);

const close = (id: number) =>
  useOpenDialogs.setState((open) => open.filter((each) => each.id !== id), true);

export function DialogHost() {
  const { pathname } = useLocation();
  useEffect(() => () => useOpenDialogs.setState([], true), [pathname]);
  return useOpenDialogs().map(({ id, dialog }) => (
    <CloseContext key={id} value={() => close(id)}>
      {dialog}
    </CloseContext>
  ));
}
