import { type Camera, pinched } from '@clicker/core/whiteboard/camera';
import { distance, type Point } from '@clicker/core/whiteboard/geometry';
import type { NativeTouchEvent } from 'react-native';
import type { Board } from './board';
import { type Drag, DRAGS, type Feedback } from './drags';

/** Once a finger has gone this far, a second touch is a resting palm and no pinch. */
const SURE_AFTER = 30;

interface FirstFinger {
  id: NativeTouchEvent['identifier'];
  start: Point;
  isSure: boolean;
  drag: Drag;
}

/** One finger uses the tool. Two pan and zoom. */
export class Fingers {
  private readonly board: Board;
  private readonly feedback: Feedback;

  /** Of the canvas on the page. Android's `locationX` jumps once a finger leaves the view. */
  private origin: Point = [0, 0];
  private first: FirstFinger | null = null;
  private isPalmDown = false;
  private pair: [Point, Point] | null = null;
  private camera: Camera | null = null;

  constructor(board: Board, feedback: Feedback) {
    this.board = board;
    this.feedback = feedback;
  }

  touch(event: NativeTouchEvent): void {
    this.origin = [event.pageX - event.locationX, event.pageY - event.locationY];
    this.begin(event, false);
  }

  /** A finger has come down or lifted, while another stays. */
  change(event: NativeTouchEvent): void {
    const { first } = this;
    const isDown = (id: FirstFinger['id']): boolean =>
      event.touches.some(({ identifier }) => identifier === id);
    if (first?.isSure && !isDown(first.id)) {
      this.lift();
      this.isPalmDown = true;
    } else if (this.isPalmDown && !first && isDown(event.identifier)) {
      this.begin(event, true);
    } else {
      this.move(event);
    }
  }

  private begin(event: NativeTouchEvent, isSure: boolean): void {
    const start = this.pointOf(event);
    const feedback = { ...this.feedback, showCamera: (camera: Camera) => this.look(camera) };
    const drag = DRAGS[this.board.state.getState().tool](this.board, start, feedback);
    this.first = { id: event.identifier, start, isSure, drag };
  }

  move({ touches }: NativeTouchEvent): void {
    const [one, other] = touches.map((touch) => this.pointOf(touch));
    if (one && other && !this.first?.isSure) {
      this.takeDragBack();
      const camera = this.camera ?? this.board.state.getState().camera;
      this.look(pinched(camera, this.pair ?? [one, other], [one, other]));
      this.pair = [one, other];
      return;
    }

    this.pair = null;
    const touch = touches.find(({ identifier }) => identifier === this.first?.id);
    if (!this.first || !touch) return;
    const point = this.pointOf(touch);
    this.first.isSure ||= distance(this.first.start, point) > SURE_AFTER;
    this.first.drag.move(point);
  }

  lift(): void {
    this.first?.drag.end();
    if (this.camera) this.board.state.setState({ camera: this.camera });
    this.feedback.showMarquee(null);
    this.first = null;
    this.pair = null;
    this.camera = null;
    this.isPalmDown = false;
  }

  /** The system has taken the touch, as Android does for its back swipe. */
  cancel(): void {
    this.takeDragBack();
    this.lift();
  }

  private takeDragBack(): void {
    if (!this.first) return;
    this.first = null;
    this.feedback.showStroke('');
    this.feedback.showMarquee(null);
    this.board.state.setState(({ history }) => ({ items: history.present }));
  }

  private look(camera: Camera): void {
    this.camera = camera;
    this.feedback.showCamera(camera);
    this.board.catchUpWith(camera);
  }

  private pointOf({ pageX, pageY }: NativeTouchEvent): Point {
    return [pageX - this.origin[0], pageY - this.origin[1]];
  }
}
