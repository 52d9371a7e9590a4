appId: app.doorlamp
---
- launchApp:
    clearState: true
    permissions:
      camera: allow
- runFlow: steps/complete-onboarding.yaml
- assertVisible: 'Scans left tonight: 5/5'
# The second launch reopens the encrypted database with the stored key.
- launchApp
- tapOn: Log
- assertVisible: No scans tonight.
- takeScreenshot: build/maestro/first-launch
