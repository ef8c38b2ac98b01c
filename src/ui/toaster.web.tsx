import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Toaster as SonnerToaster } from 'sonner';
import { FONT } from './fonts';
import { RADIUS, useColors, useScheme } from './theme';

export { toast as sonner } from 'sonner';

export function Toaster(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <SonnerToaster
      position="top-center"
      theme={useScheme()}
      containerAriaLabel={t('common.notifications')}
      toastOptions={{
        style: {
          background: colors.raised,
          color: colors.text,
          borderRadius: RADIUS.control,
          fontFamily: FONT.regular,
          fontSize: '1rem',
          // It lies over the screen's header, whose buttons must stay within reach.
          pointerEvents: 'none',
        },
      }}
    />
  );
}
