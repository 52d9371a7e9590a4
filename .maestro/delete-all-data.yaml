appId: app.doorlamp
---
- launchApp:
    clearState: true
    permissions:
      camera: allow
- runFlow: steps/complete-onboarding.yaml
- tapOn: Settings
- scrollUntilVisible:
    element: Delete all data
- tapOn: Delete all data
- tapOn: Delete all
- assertVisible: All data deleted
- takeScreenshot: build/maestro/delete-all-data
