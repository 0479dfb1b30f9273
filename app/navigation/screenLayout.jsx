import { Suspense } from 'react';

export const STACK_OPTIONS = { headerShown: false };

/** Some screens load only when they are first opened. */
export const screenLayout = ({ children }) => <Suspense>{children}</Suspense>;
