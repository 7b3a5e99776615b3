import { proofInLink } from '@office/core/auth';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useAddressFragment } from '@/platform/addressFragment';

import { lastSentCode, type SentCode } from '../services/sentCode';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { OpenedLinkStep } from './OpenedLinkStep';
import { PasteLinkStep } from './PasteLinkStep';

type Step =
  | { name: 'address'; isFirst: boolean }
  | { name: 'code'; sent: SentCode }
  | { name: 'pasteLink'; email: string };

/** `children` go under the first step. */
export function AccountSteps({ children }: { children: ReactNode }): ReactElement | null {
  const [step, setStep] = useState<Step>();
  const [fragment, clearFragment] = useAddressFragment();
  const proof = proofInLink(fragment);

  useEffect(() => {
    void lastSentCode
      .read()
      .then((sent) => setStep(sent ? { name: 'code', sent } : { name: 'address', isFirst: true }));
  }, []);

  function startOver(): void {
    void lastSentCode.remove();
    clearFragment();
    setStep({ name: 'address', isFirst: false });
  }

  const askForLink = (email: string): void => setStep({ name: 'pasteLink', email });

  if (proof) return <OpenedLinkStep proof={proof} onBack={startOver} />;
  switch (step?.name) {
    case undefined:
      return null;
    case 'code':
      return <CodeStep {...step.sent} onLimit={askForLink} onBack={startOver} />;
    case 'pasteLink':
      return <PasteLinkStep email={step.email} onBack={startOver} />;
    case 'address':
      return (
        <AddressStep
          isFirst={step.isFirst}
          onSent={(sent) => setStep({ name: 'code', sent })}
          onLimit={askForLink}
        >
          {children}
        </AddressStep>
      );
  }
}
