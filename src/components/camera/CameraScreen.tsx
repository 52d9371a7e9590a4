import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { PaletteContext } from '@/contexts/PaletteContext';
import { CAMERA_PALETTE, SCHEME_PALETTES, SPACING } from '@/theme';

import { layout } from '../layout';
import { CameraProblemState } from './CameraProblemState';
import type { CameraControl } from './useCamera';

interface CameraScreenProps {
  camera: CameraControl;
  /** Mounted only while the camera is available and no state replaces it. */
  preview: ReactNode;
  /** Replaces the preview and `children`, as the paused state does. */
  replacement?: ReactNode;
  header: ReactNode;
  footer: ReactNode;
  /** The guide and hint over the preview. */
  children: ReactNode;
}

/** An edge-to-edge camera under its controls. Dark in both schemes. */
export function CameraScreen({ camera, preview, ...parts }: CameraScreenProps): ReactNode {
  const state =
    camera.problem === null ? parts.replacement : <CameraProblemState camera={camera} />;
  return (
    <PaletteContext value={state ? SCHEME_PALETTES.dark : CAMERA_PALETTE}>
      {/* Its own provider, because on Android a tab already ends above the system's bar. */}
      <SafeAreaProvider style={styles.screen}>
        {useIsFocused() && <StatusBar style="light" />}
        <View style={StyleSheet.absoluteFill}>{camera.isAvailable && !state && preview}</View>
        <SafeAreaView style={styles.overlay}>
          <View style={[layout.content, styles.header]}>{parts.header}</View>
          {state ? (
            <ScrollView contentContainerStyle={[layout.content, layout.grow]}>{state}</ScrollView>
          ) : (
            <View style={[layout.content, layout.centered, styles.body]}>{parts.children}</View>
          )}
          <View style={[layout.content, styles.footer]}>{parts.footer}</View>
        </SafeAreaView>
      </SafeAreaProvider>
    </PaletteContext>
  );
}

// `box-none` lets a pinch reach the preview under the overlay.
const styles = StyleSheet.create({
  screen: { backgroundColor: CAMERA_PALETTE.page },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  body: { flex: 1, gap: SPACING.lg, paddingVertical: SPACING.sm, pointerEvents: 'box-none' },
  footer: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
