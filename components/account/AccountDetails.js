import { useAccountDetails } from "../../hooks/account/useAccountDetails";
import { describeError } from "../../utils/describeError";
import { Loading, Trouble } from "../ui";

/** Calls `children` with how this account signs in, once the server has said. */
export function AccountDetails({ children }) {
  const { data, error, isFetching, refetch } = useAccountDetails();
  if (data) return children(data);
  if (!error) return <Loading />;
  return (
    <Trouble compact message={describeError(error)} busy={isFetching} onRetry={() => refetch()} />
  );
}
