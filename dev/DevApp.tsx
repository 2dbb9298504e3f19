import { use } from 'react';

import { createDevServices } from './devServices';
import { App } from '../src/App';
import { DevMenu } from './menu/DevMenu';

const devServices = createDevServices();

export function DevApp() {
  const { services, fakes } = use(devServices);
  return (
    <App services={services}>
      <DevMenu fakes={fakes} />
    </App>
  );
}
