import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { type MenuItem, useShowMenu } from '@/components/ui/useShowMenu';
import { useShowSheet } from '@/context/sheets';

import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountMenuButton({ email }: { email: string }): ReactElement {
  const showMenu = useShowMenu();
  const showSheet = useShowSheet();
  const deleteItem: MenuItem = {
    label: 'Delete account',
    detail: email,
    icon: UserX,
    isDestructive: true,
    onPress: () => showSheet((close) => <DeleteAccountSheet onClose={close} />),
  };
  return (
    <View className="-mx-2">
      <IconButton
        variant="quiet"
        icon={Ellipsis}
        accessibilityLabel="Account options"
        onPress={() => showMenu({ title: 'Account', items: [deleteItem] })}
      />
    </View>
  );
}
