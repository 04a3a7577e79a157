import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { nameFilter } from '../../utils/names.js';
import { ChoiceList } from './ChoiceList.jsx';
import { FilterInput } from '../common/FilterInput.jsx';

/** A filter over the member's groups and friends, each with its checkbox. */
export function AudiencePicker({ choice }) {
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const list = useRef(null);
  const { friends, groups, current } = choice.circle;

  const sections = useMemo(() => {
    const matches = nameFilter(typed);
    const found = friends.filter((user) => matches(user.displayName, user.username));
    const editGroups = {
      label: groups.length > 0 ? 'Edit groups' : 'Make a group',
      onPress: () => navigation.navigate('Groups'),
    };
    return [
      {
        title: 'Groups',
        action: typed ? undefined : editGroups,
        groups: groups.filter((group) => matches(group.name)),
      },
      { title: 'Friends', users: found.filter((user) => !current.has(user.id)) },
      { title: 'Already shared with', users: found.filter((user) => current.has(user.id)) },
    ];
  }, [typed, friends, groups, current, navigation]);

  function filter(words) {
    list.current.scrollToTop({ animated: false });
    setTyped(words);
  }

  return (
    <>
      <FilterInput label="Filter friends and groups" value={typed} onChangeText={filter} />
      <ChoiceList
        ref={list}
        sections={sections}
        choice={choice}
        emptyText={`No friend or group matches “${typed.trim()}”.`}
      />
    </>
  );
}
