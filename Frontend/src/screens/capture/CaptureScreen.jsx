import { LIMITS } from '@alcove/common/limits.js';
import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { DraftTray } from '../../components/capture/DraftTray.jsx';
import { ToolBar } from '../../components/capture/ToolBar.jsx';
import { Workbench } from '../../components/capture/Workbench.jsx';
import { Chip } from '../../components/common/Chip.jsx';
import { Header } from '../../components/common/Header.jsx';
import { IconButton } from '../../components/common/IconButton.jsx';
import { Notice } from '../../components/common/Notice.jsx';
import { QueryState } from '../../components/common/QueryState.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { useAnnouncement } from '../../components/common/useAnnouncement.js';
import { useCaptureFocus } from '../../hooks/useCaptureFocus.js';
import { useToast } from '../../hooks/useToast.js';
import {
  useDraftQuery,
  useFinishCapturingMutation,
  useRecordingQuery,
  useRetryDraftMutation,
  useSaveDraftMutation,
} from '../../store/slices/drafts.js';
import { leave } from '../../utils/moves.js';
import { colors, space } from '../../utils/theme.js';

const ONLY_WHETHER = { selectFromResult: ({ data }) => ({ isRecording: Boolean(data) }) };

function CaptureHeader({ onClose, right }) {
  const close = <IconButton icon={X} label="Close" onPress={onClose} />;
  return <Header title="New post" left={close} right={right} />;
}

/** However the screen is left, a recording under way first ends and joins the draft. */
function useRecordingGuard() {
  const navigation = useNavigation();
  const { isRecording } = useRecordingQuery(undefined, ONLY_WHETHER);
  const [finishCapturing] = useFinishCapturingMutation();

  usePreventRemove(isRecording, async ({ data }) => {
    await finishCapturing();
    navigation.dispatch(data.action);
  });
  useFocusEffect(useCallback(() => () => finishCapturing(), [finishCapturing]));
  return { isRecording, finishCapturing };
}

function Composer({ draft }) {
  const navigation = useNavigation();
  const toast = useToast();
  const focus = useCaptureFocus(draft.items);
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const { isRecording, finishCapturing } = useRecordingGuard();
  const [saveDraft, saving] = useSaveDraftMutation();
  const [retry] = useRetryDraftMutation();

  const hasContent = draft.items.length > 0 || isRecording;
  const isFull = draft.items.length >= LIMITS.itemsPerPost;
  const problem = draft.problem ?? draft.items.find((item) => item.problem)?.problem;
  const warning = problem && `Part of this draft is not stored yet. ${problem}`;
  useAnnouncement(warning);

  async function close() {
    await finishCapturing();
    if (hasContent)
      toast(warning || 'Your draft is kept for next time.', warning ? 'caution' : 'info');
    leave(navigation);
  }

  async function save() {
    Keyboard.dismiss();
    const { error } = await saveDraft();
    if (!error) navigation.popTo('Tabs', { screen: 'Feed' });
  }

  const saveButton = (
    <Chip
      solid
      label={saving.isLoading ? 'Saving…' : 'Save'}
      disabled={!hasContent || saving.isLoading}
      aria-busy={saving.isLoading}
      onPress={save}
    />
  );

  return (
    <View style={styles.whole}>
      <Screen
        header={<CaptureHeader onClose={close} right={saveButton} />}
        style={!typing && styles.overBar}
      >
        {/* Once saved, the emptied draft would bring a camera up behind the closing screen. */}
        {saving.isSuccess ? null : (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={saving.isLoading && styles.locked}
            contentContainerStyle={styles.content}
          >
            {warning ? (
              <Notice
                tone="danger"
                icon={CircleAlert}
                text={warning}
                accessibilityHint="Tries again"
                onPress={() => retry()}
              />
            ) : null}
            <Workbench focus={focus} isFull={isFull} typing={typing} locked={saving.isLoading} />
            {typing ? null : <DraftTray draft={draft} focus={focus} isFull={isFull} />}
          </ScrollView>
        )}
      </Screen>
      {typing ? null : <ToolBar current={focus.kind} onChoose={focus.showTool} />}
    </View>
  );
}

export function CaptureScreen({ navigation }) {
  const query = useDraftQuery();
  if (query.data) return <Composer draft={query.data} />;
  return (
    <Screen header={<CaptureHeader onClose={() => navigation.goBack()} />}>
      <QueryState query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1, backgroundColor: colors.ground },
  locked: { pointerEvents: 'none' },
  overBar: { paddingBottom: 0 },
  content: { flexGrow: 1, gap: space.sm, padding: space.md, paddingBottom: space.xs },
});
