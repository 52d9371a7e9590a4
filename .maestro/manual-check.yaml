appId: app.doorlamp
---
- launchApp:
    clearState: true
    permissions:
      camera: allow
- runFlow: steps/complete-onboarding.yaml
- tapOn: Won’t scan\?
# 5 May 1999, in either field order.
- tapOn: { text: '5', repeat: 2 }
- tapOn: '1'
- tapOn: { text: '9', repeat: 3 }
- assertVisible:
    id: verdict-amber
- takeScreenshot: build/maestro/manual-check
