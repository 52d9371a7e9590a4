appId: app.doorlamp
---
- launchApp:
    clearState: true
    permissions:
      camera: deny
- runFlow: steps/complete-onboarding.yaml
- tapOn: { text: Don.t allow, optional: true }
- assertVisible: Camera access is off
- assertVisible: Open settings
- takeScreenshot: build/maestro/camera-denied
