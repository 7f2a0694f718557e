import 'react-native-gesture-handler/jestSetup';
import 'react-native-unistyles/mocks';
