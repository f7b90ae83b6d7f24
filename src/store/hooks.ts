import { createContext, use } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Ports } from '@/application/ports/ports';
import type { IsoDate } from '@/models/dates/iso-date';
import type { Formatters } from '@/models/locale/formatters';
import type { PlannerData } from '@/models/planner-data';
import type { AppStore } from './open-store';
import type { RootState } from './root-reducer';
import { selectData, selectFormatters, selectToday } from './selectors';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export const useData = (): PlannerData => useAppSelector(selectData);
export const useToday = (): IsoDate => useAppSelector(selectToday);
export const useFormat = (): Formatters => useAppSelector(selectFormatters);

export const PortsContext = createContext<Ports | undefined>(undefined);

export function usePorts(): Ports {
  const ports = use(PortsContext);
  if (!ports) throw new Error('Screens must be drawn inside the shell');
  return ports;
}
