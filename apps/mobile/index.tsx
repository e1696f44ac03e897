import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { Root } from '@/Root';
import { deviceServices } from '@/services/device';

void preventAutoHideAsync();

registerRootComponent(() => <Root services={deviceServices} />);
