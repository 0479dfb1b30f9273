import { Suspense } from 'react';

/** The web build fetches some screens only when they are first opened. */
export const screenLayout = ({ children }) => <Suspense>{children}</Suspense>;
