import type { Area } from '#app/app/routes.ts';
import { AddressScreen } from './AddressScreen.tsx';
import { CodeScreen } from './CodeScreen.tsx';
import type { CodePurpose } from './purposes.ts';
import { SignInScreen } from './SignInScreen.tsx';
import { WelcomeScreen } from './WelcomeScreen.tsx';

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  Address: { purpose: CodePurpose; email: string };
  Code: { purpose: CodePurpose; email: string };
};

export const authArea: Area = {
  screens: {
    Welcome: WelcomeScreen,
    SignIn: SignInScreen,
    Address: AddressScreen,
    Code: CodeScreen,
  },
};
