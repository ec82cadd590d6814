import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ConfirmProvider } from '@/components/ui/ConfirmProvider';
import { PortalHost } from '@/components/ui/PortalHost';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { createI18n } from '@/locales/create-i18n';

/** Renders a presentational component in English and the light theme, without a router or bindings. */
export function renderComponent(element: ReactNode): ReturnType<typeof render> {
  return render(
    <I18nextProvider i18n={createI18n('en')}>
      <ToastProvider>
        <ConfirmProvider>
          <PortalHost>{element}</PortalHost>
        </ConfirmProvider>
      </ToastProvider>
    </I18nextProvider>,
  );
}
