import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, spacing } from '../constants/theme';
import EmptyState from './EmptyState';
import TextButton from './TextButton';

/** Shows a recovery screen after a render error. `onClearCache` drops data that may be its cause. */
export default class ErrorBoundary extends Component {
  state = { hasError: false, hasRetried: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
  }

  handleRetry = () => this.setState({ hasError: false, hasRetried: true });

  handleClearCache = () => {
    this.props.onClearCache();
    this.handleRetry();
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <SafeAreaView style={styles.screen}>
        <EmptyState
          icon="construct-outline"
          title="Something went wrong"
          message="Your cart and your orders are safe. Restart to carry on."
          actionTitle="Restart Tintwell"
          onAction={this.handleRetry}
        />
        {this.state.hasRetried && (
          <TextButton title="Clear offline data and restart" onPress={this.handleClearCache} />
        )}
      </SafeAreaView>
    );
  }
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.xl,
    backgroundColor: colors.background,
  },
});
