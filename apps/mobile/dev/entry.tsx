import '@expo/metro-runtime';
import './preview-styles';

import { registerRootComponent } from 'expo';

import { Root } from '@/Root';

import { previewServices } from './preview-services';

registerRootComponent(() => <Root services={previewServices} />);
