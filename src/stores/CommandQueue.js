import {flow, getEnv, getRoot, types} from 'mobx-state-tree';

function hasSharedContent(command) {
  return ['text', 'file', 'errorCode'].some(name => name in command);
}

/** Runs what the notification, the tile, the shortcut and the share target queued. */
export const CommandQueue = types
  .model('CommandQueue', {pendingRunCount: 0})
  .actions(self => {
    const {overlay} = getEnv(self);
    // After a failed hydration, commands stay here until a Retry succeeds.
    const dequeuedCommands = [];
    let previousRun = Promise.resolve();

    function runCommand(command) {
      const {sharing, windows} = getRoot(self);
      switch (command.type) {
        case 'showAll':
          return windows.showAll();
        case 'hideAll':
          return windows.hideAll();
        case 'newNote':
          return hasSharedContent(command)
            ? sharing.receiveContent(command)
            : windows.createNote();
      }
    }

    async function dequeueAndRunCommands() {
      const store = getRoot(self);
      if (store.status === 'loading') {
        return;
      }
      const commands = await overlay.dequeueCommands();
      dequeuedCommands.push(...commands);
      const needsActivity = !store.isReady || !store.device.canDrawOverlays;
      if (commands.length > 0 && needsActivity) {
        await overlay.openApp();
      }
      while (store.isReady && dequeuedCommands.length > 0) {
        await runCommand(dequeuedCommands.shift());
      }
    }

    return {
      runQueuedCommands: flow(function* () {
        self.pendingRunCount += 1;
        previousRun = previousRun.then(
          dequeueAndRunCommands,
          dequeueAndRunCommands,
        );
        try {
          yield previousRun;
        } finally {
          self.pendingRunCount -= 1;
        }
      }),
    };
  });
