import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { z } from 'zod';
import { App } from '#app/app/App.tsx';
import { createDeviceServices } from '#app/device/index.ts';

void preventAutoHideAsync();

const { apiUrl } = z.object({ apiUrl: z.string() }).parse(Constants.expoConfig?.extra);
const services = createDeviceServices(apiUrl);

registerRootComponent(() => <App services={services} />);
