import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** Android's own click follows the user's touch settings, and needs no permission to vibrate. */
export function tapFeedback(): void {
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key) : impactAsync(ImpactFeedbackStyle.Light));
}
