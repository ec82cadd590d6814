import type { ReactNode } from 'react';

import { EmailRequestScreen } from '@/components/auth/EmailRequestScreen';

export default function ResetPasswordRoute(): ReactNode {
  return <EmailRequestScreen kind="reset" />;
}
