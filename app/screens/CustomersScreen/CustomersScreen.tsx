import { MAX_CUSTOMER_NAME_LENGTH } from "@jackfield/protocol/customers"
import Search from "lucide-react-native/icons/search"
import UserPlus from "lucide-react-native/icons/user-plus"
import X from "lucide-react-native/icons/x"
import { type ReactElement, useDeferredValue, useState } from "react"
import { useTranslation } from "react-i18next"
import type { ViewStyle } from "react-native"

import { Button } from "@/components/Button"
import { Header } from "@/components/Header"
import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { Screen } from "@/components/Screen"
import { TextField } from "@/components/TextField"
import type { TabScreenProps } from "@/navigators/navigation.types"
import { spacing } from "@/theme"

import { CustomerList } from "./CustomerList"

export function CustomersScreen({ navigation }: TabScreenProps<"Customers">): ReactElement {
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState("")
  const deferredSearchText = useDeferredValue(searchText.trim())

  return (
    <Screen
      preset="fixedWithInput"
      header={<Header title={t("common.tabs.customers")} />}
      footer={
        <Button
          icon={UserPlus}
          label={t("customers.newCustomer")}
          onPress={() => navigation.navigate("CustomerForm")}
        />
      }
    >
      <TextField
        label={t("customers.search.label")}
        isLabelHidden
        placeholder={t("customers.search.placeholder")}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_CUSTOMER_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        containerStyle={$searchField}
        leading={<Icon icon={Search} size={18} tone="muted" />}
        trailing={
          searchText !== "" && (
            <IconButton
              icon={X}
              tone="muted"
              label={t("customers.search.clear")}
              onPress={() => setSearchText("")}
            />
          )
        }
      />
      <CustomerList searchText={deferredSearchText} />
    </Screen>
  )
}

const $searchField: ViewStyle = { paddingHorizontal: spacing.md, paddingBottom: spacing.xs }
