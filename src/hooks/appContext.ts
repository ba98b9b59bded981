import { createContext, use } from 'react';

import type { Services } from '@/services/services';
import type { AppModel } from '@/store/appModel';

export const AppModelContext = createContext<AppModel | null>(null);

function useAppModel(): AppModel {
  const model = use(AppModelContext);
  if (!model) throw new Error('AppModelContext has no provider');
  return model;
}

export function useStores(): AppModel['stores'] {
  return useAppModel().stores;
}

export function useActions(): AppModel['actions'] {
  return useAppModel().actions;
}

export function useServices(): Services {
  return useAppModel().services;
}
