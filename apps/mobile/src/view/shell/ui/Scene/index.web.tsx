import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

/** Long enough for a tab to fade out, or to be laid out when it is drawn ahead. */
const LINGER_MS = 150;

interface SceneProps {
  children: ReactElement;
}

/** A covered screen is out of the keyboard's reach, but keeps its layout for the way back. */
const Scene = ({ covered, children }: SceneProps & { covered: boolean }) => (
  <View className={covered ? 'flex-1 [content-visibility:hidden]' : 'flex-1 contain-strict'}>
    {children}
  </View>
);

const Stacked = (props: SceneProps) => <Scene covered={!useIsFocused()} {...props} />;

function Tabbed(props: SceneProps) {
  const focused = useIsFocused();
  const [left, setLeft] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLeft(!focused), focused ? 0 : LINGER_MS);
    return () => clearTimeout(timer);
  }, [focused]);
  return <Scene covered={left && !focused} {...props} />;
}

export const SCENES = {
  // Under any other, the router takes the screen behind out of the page's layout.
  presentation: 'transparentModal',
  stacked: ({ children }: SceneProps) => <Stacked>{children}</Stacked>,
  tabbed: ({ children }: SceneProps) => <Tabbed>{children}</Tabbed>,
  // A browser can scroll towards a tab that waits off to one side, and leave the page askew.
  tabSlide: 0,
};
