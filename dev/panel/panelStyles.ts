import { StyleSheet } from 'react-native';

import { DARK_COLORS } from '@/theme/colors';

/** The panel is rendered outside the app and its theme. */
export const panelStyles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '46%',
    width: 20,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: DARK_COLORS.track,
  },
  panel: {
    position: 'absolute',
    top: 40,
    right: 28,
    maxHeight: '88%',
    width: 350,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: DARK_COLORS.track,
    backgroundColor: DARK_COLORS.sidebar,
  },
  content: { padding: 16, gap: 10 },
  heading: {
    color: DARK_COLORS.muted,
    fontFamily: 'Inter-SemiBold',
    fontSize: 12,
    textTransform: 'uppercase',
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 9,
    borderRadius: 8,
    backgroundColor: DARK_COLORS.control,
  },
  activeChip: { backgroundColor: DARK_COLORS.warning },
  label: { color: DARK_COLORS.foreground, fontFamily: 'Inter-Medium', fontSize: 13 },
  activeLabel: { color: DARK_COLORS.background },
  readout: { color: DARK_COLORS.accent, fontFamily: 'FiraCode-Medium', fontSize: 12 },
});
