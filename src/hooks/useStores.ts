import { useRequiredContext } from './useRequiredContext';
import { StoresContext } from '../context/StoresContext';
import type { Services } from '../services/Services';
import type { AppStores } from '../store/appStores';

export function useStores(): AppStores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useServices(): Services {
  return useStores().services;
}
