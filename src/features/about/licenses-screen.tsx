import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Paragraph } from '@/components/paragraph';
import { ScrollScreen } from '@/components/screen';
import { SPACING } from '@/components/theme/tokens';
import { aboutMessages } from '@/i18n/messages/about';
import { useMessages } from '@/i18n/use-messages';

import type { LicenseGroup } from './license-group';
import licenseGroups from './licenses.generated.json';

export function LicensesScreen() {
  const messages = useMessages(aboutMessages);

  return (
    <ScrollScreen title={messages.licenses}>
      <View>
        {licenseGroups.map((group) => (
          <LicenseDisclosure key={group.licenseId} group={group} />
        ))}
      </View>
    </ScrollScreen>
  );
}

function LicenseDisclosure({ group }: { group: LicenseGroup }) {
  const messages = useMessages(aboutMessages);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <ListRow
        title={group.licenseName}
        subtitle={messages.packageCount(group.packages.length)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.content}>
          {group.packages.map(({ name, copyrightLines }) => (
            <View key={name} accessible>
              <Paragraph language="en" variant="label">
                {name}
              </Paragraph>
              {copyrightLines.map((line) => (
                <Paragraph key={line} language="en" variant="caption" color="secondaryText">
                  {line}
                </Paragraph>
              ))}
            </View>
          ))}
          <Paragraph language="en" variant="caption">
            {group.licenseText}
          </Paragraph>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingVertical: SPACING.md },
});
