import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../shared/Card";
import { IconLine } from "../shared/IconLine";
import { PillButton } from "../shared/PillButton";
import { Row } from "../shared/Row";

export function GuestCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <IconLine icon="cellphone" title={t("account.guestTitle")} detail={t("account.guestDetail")} />
      <Row wrap>
        <PillButton grow label={t("account.signIn")} onPress={() => navigation.navigate("SignIn")} />
        <PillButton
          grow
          look="outlined"
          label={t("account.signUp")}
          onPress={() => navigation.navigate("SignUp")}
        />
      </Row>
    </Card>
  );
}
