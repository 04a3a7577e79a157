import { areaSlice } from '../areaSlice.js';

const IN_FORM = { quiet: true };

export const {
  useStoredSettingQuery,
  useFreshSettingQuery,
  useUnsentProfileQuery,
  useEditProfileMutation,
  useRequestAddressCodeMutation,
  useChangeAddressMutation,
  useSwitchNotificationMutation,
  useSignOutDeviceMutation,
  useDeleteAccountMutation,
} = areaSlice(({ live, remote, action }) => ({
  storedSetting: live(['settings'], ({ settings }, name) => settings.read(name)),
  freshSetting: remote(({ settings }, { name }) => settings.refresh(name)),

  unsentProfile: live(['profile'], ({ settings }) => settings.profile.unsent()),
  editProfile: action(({ settings }, changes) => settings.profile.edit(changes)),
  requestAddressCode: action(({ settings }, to) => settings.address.requestCode(to), IN_FORM),
  changeAddress: action(({ settings }, proof) => settings.address.change(proof), IN_FORM),
  switchNotification: action(({ settings }, toggle) => settings.toggles.set(toggle)),
  signOutDevice: action(({ settings }, device) => settings.devices.signOut(device)),
  deleteAccount: action(
    ({ settings }, _arg, { session }) => session.deleteAccount(settings.deleteOnServer),
    IN_FORM,
  ),
}));
