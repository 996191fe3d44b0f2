import { TAMPERE } from "./play";

/** The opening of a cartridge script: `zone(name, east, north, radius)` makes an open square, in metres from Tampere. */
export const ZONE_SCRIPT = `
require "Wherigo"
local cartridge = Wherigo.ZCartridge()
local function metres(count) return Wherigo.Distance(count, "meters") end
local function zone(name, east, north, radius)
  local origin = Wherigo.ZonePoint(${TAMPERE.lat}, ${TAMPERE.lon}, 0)
  local centre = Wherigo.TranslatePoint(origin, metres(math.sqrt(east ^ 2 + north ^ 2)), math.deg(math.atan2(east, north)))
  local made = Wherigo.Zone(cartridge)
  local points = {}
  for corner = 1, 4 do points[corner] = Wherigo.TranslatePoint(centre, metres(radius * math.sqrt(2)), corner * 90 - 45) end
  made.Name, made.OriginalPoint, made.Points = name, centre, points
  made.ProximityRange, made.DistanceRange = metres(40), metres(-1)
  made.Visible, made.Active = true, true
  return made
end
`;
