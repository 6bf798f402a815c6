import { useQueryClient } from "@tanstack/react-query"
import { LogOut, Menu, X } from "lucide-react"
import { type ReactNode, useState } from "react"
import { NavLink } from "react-router"

import { useAction } from "../api/useAction"
import { IconButton } from "../components/Button"
import { Logo } from "../components/Logo"
import { useSession } from "../session/sessionContext"
import { signOut } from "../session/sessionQuery"
import { NAVIGATION_GROUPS } from "./navigation"
import styles from "./Sidebar.module.css"

/** In a narrow window it is a bar with a menu button. */
export function Sidebar(): ReactNode {
  const { workspace } = useSession()
  const [isExpanded, setIsExpanded] = useState(false)

  return (
    <header className={styles.sidebar} data-expanded={isExpanded}>
      <div className={styles.identity}>
        <Logo />
        <p className="truncated-lines">
          <b>Jackfield</b>
          <small title={workspace.name}>{workspace.name}</small>
        </p>
        <div className={styles.menuButton}>
          <IconButton
            icon={isExpanded ? X : Menu}
            label="Menu"
            aria-expanded={isExpanded}
            onClick={() => setIsExpanded(!isExpanded)}
          />
        </div>
      </div>
      <nav className={styles.navigation} aria-label="Main">
        {NAVIGATION_GROUPS.map((group) => (
          <div key={group.title}>
            <p className="overline">{group.title}</p>
            {group.links.map(({ title, path, icon: Icon }) => (
              <NavLink key={path} to={path} onClick={() => setIsExpanded(false)}>
                <Icon size={16} />
                {title}
              </NavLink>
            ))}
          </div>
        ))}
      </nav>
      <Account />
    </header>
  )
}

function Account(): ReactNode {
  const { admin } = useSession()
  const queryClient = useQueryClient()
  const { runAction, isPending } = useAction(() => signOut(queryClient), "Signed out")

  return (
    <div className={styles.account}>
      <p className="truncated-lines">
        <strong>{admin.displayName}</strong>
        <small title={admin.email}>{admin.email}</small>
      </p>
      <IconButton icon={LogOut} label="Sign out" isBusy={isPending} onClick={runAction} />
    </div>
  )
}
