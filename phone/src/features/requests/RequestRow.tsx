import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconBadge } from '../../ui/Badge';
import type { IconShape } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useColors } from '../../ui/useColors';
import { RequestError } from './RequestError';

interface Props {
  icon: IconShape;
  title: string;
  detail: string;
  request: { isPending: boolean; error: Error | null };
  onPress: () => void;
}

/** A row that calls the server when tapped, and shows how that goes. */
export function RequestRow({ icon, title, detail, request, onPress }: Props): ReactNode {
  const colors = useColors();
  return (
    <>
      <ListRow
        start={<IconBadge icon={icon} />}
        title={title}
        detail={detail}
        end={request.isPending && <ActivityIndicator color={colors.accent} />}
        onPress={request.isPending ? undefined : onPress}
      />
      {request.error && (
        <Column padded>
          <RequestError error={request.error} />
        </Column>
      )}
    </>
  );
}
