import { type Camera, pinched } from '@clicker/core/whiteboard/camera';
import type { Point } from '@clicker/core/whiteboard/geometry';
import type { NativeTouchEvent } from 'react-native';
import type { Board } from './board';
import { type Drag, DRAGS, type Feedback } from './drags';

/** One finger uses the tool. A second takes that back, and the two pan and zoom. */
export class Fingers {
  private readonly board: Board;
  private readonly feedback: Feedback;

  /** Of the canvas on the page. Android's `locationX` jumps once a finger leaves the view. */
  private origin: Point = [0, 0];
  private drag: Drag | null = null;
  private pair: [Point, Point] | null = null;
  private camera: Camera | null = null;

  constructor(board: Board, feedback: Feedback) {
    this.board = board;
    this.feedback = feedback;
  }

  touch(event: NativeTouchEvent): void {
    this.origin = [event.pageX - event.locationX, event.pageY - event.locationY];
    this.drag = DRAGS[this.board.state.getState().tool](
      this.board,
      this.pointOf(event),
      this.feedback,
    );
  }

  move(event: NativeTouchEvent): void {
    const [one, other] = event.touches.map((touch) => this.pointOf(touch));
    if (!one || !other) {
      this.pair = null;
      this.drag?.move(this.pointOf(event));
      return;
    }

    if (this.drag) this.takeDragBack();
    const camera = this.camera ?? this.board.state.getState().camera;
    this.camera = pinched(camera, this.pair ?? [one, other], [one, other]);
    this.pair = [one, other];
    this.feedback.showCamera(this.camera);
  }

  lift(): void {
    this.drag?.end();
    if (this.camera) this.board.state.setState({ camera: this.camera });
    this.feedback.showMarquee(null);
    this.drag = null;
    this.pair = null;
    this.camera = null;
  }

  private takeDragBack(): void {
    this.drag = null;
    this.feedback.showStroke('');
    this.feedback.showMarquee(null);
    this.board.state.setState(({ history }) => ({ items: history.present }));
  }

  private pointOf({ pageX, pageY }: NativeTouchEvent): Point {
    return [pageX - this.origin[0], pageY - this.origin[1]];
  }
}
