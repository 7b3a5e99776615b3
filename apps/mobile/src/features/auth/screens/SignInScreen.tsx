import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fixedServer, useSession } from '@/api/session';
import { Button } from '@/components';

import { AccountSteps } from '../components/AccountSteps';
import { ServerStep } from '../components/ServerStep';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const server = useSession((session) => session.server);
  const [changing, setChanging] = useState(false);

  if (!server || changing) {
    return <ServerStep current={server} onClose={() => setChanging(false)} />;
  }
  return (
    <AccountSteps>
      {!fixedServer && (
        <Button
          kind="link"
          label={t('server.change', { host: new URL(server).host })}
          onPress={() => setChanging(true)}
        />
      )}
    </AccountSteps>
  );
}
