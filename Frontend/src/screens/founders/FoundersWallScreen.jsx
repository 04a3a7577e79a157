import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Header } from '../../components/common/Header.jsx';
import { IconButton } from '../../components/common/IconButton.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { Wall } from '../../components/founders/Wall.jsx';
import { selectMe } from '../../store/slices/session.js';

/** After a jump, one's own row is the fifth. */
const OWN_ROW = 5;

export function FoundersWallScreen() {
  const { founderNumber } = useSelector(selectMe);
  const [after, setAfter] = useState(0);
  const jump = after
    ? { icon: ArrowUpToLine, label: 'Go to the first founder', onPress: () => setAfter(0) }
    : {
        icon: LocateFixed,
        label: 'Go to my number',
        onPress: () => setAfter(founderNumber - OWN_ROW),
      };
  const right = founderNumber > OWN_ROW ? <IconButton {...jump} /> : null;

  return (
    <Screen header={<Header title="Founders Wall" back right={right} />}>
      <Wall key={`${after} ${founderNumber}`} after={after} myNumber={founderNumber} />
    </Screen>
  );
}
