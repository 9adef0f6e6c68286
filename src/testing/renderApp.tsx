import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/services';

/** Renders the real routes for `phone`, starting at `initialUrl`. */
export async function renderApp(phone, initialUrl = '/') {
  await renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={phone.services}>{children}</ServicesContext>,
  });
}
