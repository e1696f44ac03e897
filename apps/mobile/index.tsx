import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { runBackgroundCheck } from '@/features/notifications/deliver-notifications';
import { Root } from '@/Root';
import { deviceServices } from '@/services/device';
import { defineBackgroundCheck } from '@/services/device/push-gateway';

void preventAutoHideAsync();

defineBackgroundCheck(() => runBackgroundCheck(deviceServices));

registerRootComponent(() => <Root services={deviceServices} />);
