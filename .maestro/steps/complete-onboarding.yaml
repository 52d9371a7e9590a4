appId: app.doorlamp
---
- tapOn: Set up your door
- assertVisible: Age limit
- tapOn: Continue
- assertVisible: Allow the camera
- tapOn: Continue
