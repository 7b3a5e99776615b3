import { useEffect, useState } from 'react';

export function useAddressFragment(): [fragment: string, clear: () => void] {
  const { history, location } = window;
  const [fragment, setFragment] = useState(location.hash);

  useEffect(() => {
    const follow = ({ newURL }: HashChangeEvent): void => setFragment(new URL(newURL).hash);
    window.addEventListener('hashchange', follow);
    return () => window.removeEventListener('hashchange', follow);
  }, []);

  function clear(): void {
    history.replaceState(history.state, '', location.pathname + location.search);
    setFragment('');
  }

  return [fragment, clear];
}
