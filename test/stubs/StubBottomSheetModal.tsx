import { Component, type ReactNode } from 'react';

type Props = { children: ReactNode; onChange?(index: number): void; onDismiss?(): void };

/** The library's own mock always renders its children; this one does only while presented. */
export class StubBottomSheetModal extends Component<Props, { isPresented: boolean }> {
  state = { isPresented: false };

  present() {
    this.setState({ isPresented: true }, () => this.props.onChange?.(0));
  }

  dismiss() {
    if (this.state.isPresented) {
      this.setState({ isPresented: false }, this.props.onDismiss);
    }
  }

  close() {
    this.dismiss();
  }

  render() {
    return this.state.isPresented ? this.props.children : null;
  }
}
