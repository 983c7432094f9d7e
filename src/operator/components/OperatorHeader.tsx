import type { ReactNode } from 'react';
import { GradientHeader } from '../../components/GradientHeader';
import { SearchField } from '../../components/SearchField';
import { ProfileButton } from '../../profile/components/ProfileButton';
import { ToolsButton } from './ToolsButton';

interface OperatorHeaderProps {
  title: string;
  searchPlaceholder: string;
  search: string;
  onSearchChange: (search: string) => void;
}

export function OperatorHeader({
  title,
  searchPlaceholder,
  search,
  onSearchChange,
}: OperatorHeaderProps): ReactNode {
  return (
    <GradientHeader
      title={title}
      actions={
        <>
          <ToolsButton />
          <ProfileButton />
        </>
      }
    >
      <SearchField
        placeholder={searchPlaceholder}
        value={search}
        onChangeText={onSearchChange}
      />
    </GradientHeader>
  );
}
