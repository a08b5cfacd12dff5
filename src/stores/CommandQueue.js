import {when} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';

function hasSharedContent(command) {
  return ['text', 'file', 'errorCode'].some(name => name in command);
}

/** Runs what the notification, the tile, the shortcut and the share target queued. */
export const CommandQueue = types
  .model('CommandQueue', {pendingRunCount: 0})
  .actions(self => {
    const {overlay} = getEnv(self);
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
      await when(() => store.status !== 'loading');
      const commands = await overlay.dequeueCommands();
      const needsActivity = !store.isReady || !store.device.canDrawOverlays;
      if (commands.length > 0 && needsActivity) {
        await overlay.openApp();
      }
      // After a failed hydration, the commands wait for a successful Retry.
      await when(() => store.isReady);
      for (const command of commands) {
        await runCommand(command);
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
