import { once, retry } from 'es-toolkit';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';

const RETRY_MS = 2000;

/** Components from a script that the launch does not wait for. It is asked for until it comes. */
export function onDemand<Script extends object>(fetchScript: () => Promise<Script>) {
  const useScript = create<{ script?: Script; failed?: boolean }>(() => ({}));
  async function attempt() {
    try {
      useScript.setState({ script: await fetchScript() });
    } catch (error) {
      useScript.setState({ failed: true });
      throw error;
    }
  }
  const load = once(() => retry(attempt, { delay: RETRY_MS }));

  function component<Name extends keyof Script>(name: Name, whileUnreachable?: ReactNode) {
    return function OnDemand(props: object) {
      const { script, failed } = useScript();
      useEffect(() => void load(), []);
      const Loaded = script?.[name] as ComponentType | undefined;
      return Loaded ? <Loaded {...props} /> : failed && whileUnreachable;
    } as Script[Name];
  }
  return { load, component };
}
