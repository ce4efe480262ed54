import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { Root } from '@/root';
import { createProductionServices } from '@/services/production';

const services = createProductionServices();

registerRootComponent(() => <Root services={services} />);
