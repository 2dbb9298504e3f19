import { createContext } from 'react';

import type { AppStores } from '../store/appStores';

export const StoresContext = createContext<AppStores | null>(null);
