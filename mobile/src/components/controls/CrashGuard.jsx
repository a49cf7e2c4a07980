import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { View } from 'react-native';
import { log } from '@/utils/logger';
import Button from './Button';
import EmptyState from './EmptyState';

export default class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    log.error(error.stack);
    // React keeps a caught error from the browser's own error listeners.
    globalThis.reportError?.(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View className="flex-1 bg-page">
        <EmptyState icon={TriangleAlert} title="Something went wrong" text="Work that is waiting to send is safe.">
          <Button label="Try again" onPress={() => this.setState({ crashed: false })} />
        </EmptyState>
      </View>
    );
  }
}
