import NetInfo from '@react-native-community/netinfo';

// Its probe would call Google. The app's own requests show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  subscribe: listener => {
    let last;
    return NetInfo.addEventListener(state => {
      // Unknown is worth a try, and a network without internet may hold the server.
      const isConnected = state.isConnected !== false;
      if (isConnected !== last) {
        last = isConnected;
        listener(isConnected);
      }
    });
  },
};
