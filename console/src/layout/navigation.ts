import {
  Activity,
  AudioLines,
  BookUser,
  Cable,
  Hash,
  Headset,
  History,
  LayoutGrid,
  ListOrdered,
  type LucideIcon,
  Phone,
  SlidersHorizontal,
} from "lucide-react"

interface NavigationGroup {
  title: string
  links: { title: string; path: string; icon: LucideIcon }[]
}

export const NAVIGATION_GROUPS: NavigationGroup[] = [
  {
    title: "Monitor",
    links: [
      { title: "Home", path: "/", icon: LayoutGrid },
      { title: "Calls", path: "/calls", icon: Phone },
      { title: "Diagnostics", path: "/diagnostics", icon: Activity },
    ],
  },
  {
    title: "Manage",
    links: [
      { title: "Agents", path: "/agents", icon: Headset },
      { title: "Queues", path: "/queues", icon: ListOrdered },
      { title: "Numbers", path: "/numbers", icon: Hash },
      { title: "Scripts", path: "/scripts", icon: AudioLines },
      { title: "Customers", path: "/customers", icon: BookUser },
    ],
  },
  {
    title: "Workspace",
    links: [
      { title: "Carriers", path: "/carriers", icon: Cable },
      { title: "Settings", path: "/settings", icon: SlidersHorizontal },
      { title: "Change log", path: "/change-log", icon: History },
    ],
  },
]
