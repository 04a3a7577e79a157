/** Goes back, unless the screen has gone already: a second tap would close the one beneath too. */
export function leave(navigation) {
  if (navigation.isFocused()) navigation.goBack();
}

/** A chat and a profile open each other, so this returns to the one beneath instead of piling up. */
export function openPerson(navigation, name, userId) {
  const { type, routes } = navigation.getState();
  const beneath = type === 'stack' ? routes.at(-2) : null;
  if (beneath?.name === name && beneath.params.userId === userId) leave(navigation);
  else navigation.navigate(name, { userId });
}
