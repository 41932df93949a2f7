import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type LegalDocument, useLegalDocument } from '../../api/legal';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import type { RootScreenProps } from '../../navigation/types';
import { createThemedStyles, radii } from '../../theme';
import { formatFullDate } from '../../utils/format';

export default function LegalDocumentScreen({
  route,
}: RootScreenProps<'LegalDocument'>): ReactElement {
  const { t } = useTranslation();
  const documentQuery = useLegalDocument(route.params.document);
  return (
    <Screen
      isScrollable
      gutter="form"
      header={
        <ScreenHeader title={t(`legal.titles.${route.params.document}`)} />
      }
    >
      <QueryContent query={documentQuery} skeleton={<DocumentSkeleton />}>
        {document => <DocumentText document={document} />}
      </QueryContent>
    </Screen>
  );
}

function DocumentText({ document }: { document: LegalDocument }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { name, address, email } = document.operator;
  return (
    <View style={styles.document}>
      <View style={[styles.section, styles.summary]}>
        <AppText role="heading" variant="overline" color="primaryText">
          {t('legal.summary')}
        </AppText>
        <AppText style={styles.paragraph}>{document.summary}</AppText>
      </View>
      {document.sections.map(({ heading, paragraphs }, index) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="header">{`${
            index + 1
          }. ${heading}`}</AppText>
          {paragraphs.map(paragraph => (
            <AppText
              key={paragraph}
              selectable
              color="textSecondary"
              style={styles.paragraph}
            >
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
      <Card style={styles.section}>
        <AppText role="heading" variant="overline" color="textSecondary">
          {t('legal.operator')}
        </AppText>
        <AppText selectable style={styles.paragraph}>
          {[name, address, email].join('\n')}
        </AppText>
      </Card>
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('legal.version', { date: formatFullDate(document.version) })}
      </AppText>
    </View>
  );
}

function DocumentSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.document}>
      <Skeleton height={132} radius={radii.card} />
      {[0, 1, 2].map(index => (
        <View key={index} style={styles.section}>
          <Skeleton width="50%" height={22} />
          <Skeleton />
          <Skeleton />
          <Skeleton width="70%" />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  document: { gap: spacing.xl, paddingTop: spacing.sm },
  section: { gap: spacing.sm },
  summary: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  paragraph: { lineHeight: 23 },
}));
